#!/usr/bin/env bash
# Fails when the tables differ from what the committed migrations create.
set -euo pipefail
cd "$(dirname "$0")/../../server"

output="$(npx drizzle-kit generate)"
if ! grep --quiet 'No schema changes' <<<"$output"; then
  echo "$output"
  echo 'The tables and the migrations differ. Review and commit the generated migration.' >&2
  exit 1
fi
echo 'The migrations match the tables.'

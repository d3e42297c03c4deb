/**
 * How the name and address of a deleted user or contact leave each table. A new table must be
 * added here, and to the scenarios in erasure.test.ts if it can hold either.
 */
export const TABLES_BY_ERASURE = {
  /** The rows are deleted with the person. */
  deleted: [
    'bookings',
    'campaign_recipients',
    'coach_messages',
    'consent_events',
    'contacts',
    'follow_ups',
    'former_members',
    'invitations',
    'merged_contacts',
    'notifications',
    'sign_up_invitations',
    'users',
    'api_keys',
    'focus_sessions',
    'habits',
    'site_enquiries',
  ],
  /** The rows stay, without the person. */
  redacted: [
    'agent_runs',
    'agent_steps',
    'events',
    'press_kits',
    'skipped_import_rows',
    'workspaces',
  ],
  /** Redacted too, except for the rows of a completed agreement. */
  retainedWhenCompleted: [
    'agreement_events',
    'agreements',
    'signatures',
    'signers',
  ],
  /** The erasure's own state, deleted when it finishes. */
  transient: ['pending_deletions', 'pending_erasures'],
  /** Content that members wrote for the workspace. The server copies nobody's details into it. */
  authored: [
    'agreement_templates',
    'booking_pages',
    'campaign_links',
    'campaigns',
    'contact_imports',
    'designs',
    'file_chunks',
    'files',
    'mailing_lists',
    'segments',
    'site_versions',
    'sites',
  ],
  /** Ids, hashes, counters, device labels and ciphertext. */
  impersonal: [
    'address_records',
    'agent_auto_approvals',
    'calendar_feeds',
    'campaign_clicks',
    'campaign_hourly_opens',
    'credit_holds',
    'event_contacts',
    'event_members',
    'file_references',
    'idempotency_records',
    'ledger_entries',
    'memberships',
    'notification_preferences',
    'one_time_codes',
    'opt_in_requests',
    'passkey_challenges',
    'passkeys',
    'rate_limits',
    'referrals',
    'refresh_tokens',
    'saved_colors',
    'send_rate_reservations',
    'sessions',
    'shifts',
    'signer_contacts',
    'signing_links',
    'site_referrers',
    'site_stats',
    'used_receipts',
    'worker_heartbeats',
    'workspace_exports',
  ],
};

/** Why a workspace table is not one of the export's datasets. */
export const UNEXPORTED_TABLES = {
  exportedInAnotherForm: [
    'file_chunks',
    'files',
    'memberships',
    'signatures',
    'campaign_hourly_opens',
  ],
  secretsAndHashes: [
    'address_records',
    'calendar_feeds',
    'campaign_clicks',
    'opt_in_requests',
    'signing_links',
  ],
  privateToUser: ['former_members', 'notifications'],
  internalState: [
    'agent_auto_approvals',
    'contact_imports',
    'credit_holds',
    'file_references',
    'merged_contacts',
    'pending_erasures',
    'skipped_import_rows',
    'workspace_exports',
  ],
};

import {
  countSegment,
  segmentRuleSchema,
  type SegmentCriteria,
} from '@worksprig/core/contacts';
import { useDebouncedValue } from '../useDebouncedValue';
import { useOperationQuery } from '../useOperationQuery';

const SAMPLE_SIZE = 5;

/** The live count of a segment that is being edited. Rules without a value yet are left out. */
export function useSegmentCount({ match, rules }: SegmentCriteria) {
  const debouncedRules = useDebouncedValue(rules);
  const completeRules = debouncedRules.filter(
    rule => segmentRuleSchema.safeParse(rule).success,
  );
  const query = useOperationQuery(
    countSegment,
    { match, rules: completeRules, sampleSize: SAMPLE_SIZE },
    { isCached: false, keepsPreviousData: true },
  );
  return {
    query,
    hasIncompleteRule: completeRules.length < debouncedRules.length,
  };
}

export type SegmentCount = ReturnType<typeof useSegmentCount>;

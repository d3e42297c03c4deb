import { useLinkTo } from '@react-navigation/native';
import { getRecordPath, type RecordLink } from '@worksprig/core/common';

export function useOpenLink(): (link: RecordLink) => void {
  const linkTo = useLinkTo();
  return link => linkTo(getRecordPath(link));
}

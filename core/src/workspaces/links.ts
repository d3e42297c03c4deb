/** The query parameter that makes a link switch workspace before it opens. */
export const WORKSPACE_PARAMETER = 'workspace';

/** `link` is an app route or an absolute URL, without a fragment. */
export function addWorkspaceToLink(link: string, workspaceId: string): string {
  return `${link}${link.includes('?') ? '&' : '?'}${WORKSPACE_PARAMETER}=${workspaceId}`;
}

import type { PagePreviewProps } from '../src/services/components';

export function PagePreview({ title, source }: PagePreviewProps) {
  const content =
    'html' in source ? { srcDoc: source.html } : { src: source.uri };
  return (
    <iframe
      title={title}
      sandbox="allow-same-origin allow-popups"
      className="min-h-0 w-full flex-1 bg-white"
      {...content}
    />
  );
}

import type { SyntheticEvent } from 'react';

import type { HtmlViewProps } from '@/lib/services/html-view';

/** An iframe with the limits of the phone's WebView: no scripts, and a height only on scroll. */
export function BrowserHtmlView({
  html,
  height,
  label,
  onContentHeight,
  onLoad,
  onLinkPress,
}: HtmlViewProps) {
  function handleLoad(event: SyntheticEvent<HTMLIFrameElement>) {
    const frameDocument = event.currentTarget.contentDocument;
    if (!frameDocument) return;
    const root = frameDocument.documentElement;
    const reportHeight = () => onContentHeight(root.scrollHeight);
    onLoad();
    if (root.scrollTop > 0) reportHeight();
    frameDocument.addEventListener('scroll', reportHeight);
    frameDocument.addEventListener('click', (click) => {
      click.preventDefault();
      const link = (click.target as Element).closest<HTMLAnchorElement>('a[href]');
      if (link) onLinkPress(link.href);
    });
  }

  return (
    <iframe
      title={label}
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={handleLoad}
      style={{ width: '100%', height, border: 0 }}
    />
  );
}

import { typography, type Colors } from '@/constants/theme';

type DocumentOptions = {
  /** HTML that the server has sanitised. */
  fragment: string;
  colors: Colors;
  fontScale: number;
  allowsRemoteImages: boolean;
};

/** A view lower than this overflows with every document. */
export const MIN_DOCUMENT_HEIGHT = 24;

/** A second guard behind the server's sanitiser. */
function buildContentSecurityPolicy(allowsRemoteImages: boolean): string {
  const imageSources = allowsRemoteImages ? 'data: https:' : 'data:';
  return `default-src 'none'; style-src 'unsafe-inline'; img-src ${imageSources}; base-uri 'none'; form-action 'none'`;
}

/**
 * With scripts off, a WebView reports its document's height only in scroll events. The snap point
 * one pixel down makes a document that overflows scroll by itself, whenever its layout changes.
 */
const HEIGHT_REPORT_CSS = `
html { scroll-snap-type: y proximity; }
topcard-snap { position: absolute; top: 1px; width: 1px; height: 1px; scroll-snap-align: start; }`;

function buildStyleSheet({ colors, fontScale }: DocumentOptions): string {
  return `${HEIGHT_REPORT_CSS}
html { background: ${colors.surface}; color: ${colors.text}; }
html, body { height: auto !important; min-height: 0 !important; margin: 0 !important; padding: 0 !important; }
body { font: ${typography.body.fontSize}px/1.4 -apple-system, system-ui, Roboto, sans-serif; overflow-wrap: break-word; }
/* Android scales text through the view's textZoom; only iOS has this property. */
@supports (-webkit-touch-callout: none) { body { -webkit-text-size-adjust: ${Math.round(fontScale * 100)}% !important; } }
topcard-body { display: block; min-height: ${MIN_DOCUMENT_HEIGHT}px; overflow-x: auto; overflow-y: hidden; }
a { color: ${colors.link}; }
table, div { max-width: 100%; box-sizing: border-box; }
img { max-width: 100% !important; height: auto; object-fit: contain; }
.topcard-image:not(:empty) { display: inline-block; margin: 4px 0; padding: 3px 8px; border-radius: 6px; font: 12px/16px system-ui, sans-serif; color: ${colors.textSecondary}; background: ${colors.surfaceMuted}; }
pre { white-space: pre-wrap; }
blockquote { margin: 8px 0; margin-inline-start: 2px; padding-inline-start: 10px; border-inline-start: 2px solid ${colors.borderStrong}; }`;
}

export function buildHtmlDocument(options: DocumentOptions): string {
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(options.allowsRemoteImages)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1">
<style>${buildStyleSheet(options)}</style></head>
<body><topcard-snap></topcard-snap><topcard-body dir="auto">${options.fragment}</topcard-body></body></html>`;
}

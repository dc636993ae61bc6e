export type HtmlViewProps = {
  /** A complete HTML document. The view runs none of its scripts and follows none of its links. */
  html: string;
  /** The view scrolls by itself while its document is higher than this. */
  height: number;
  /** Read by screen readers. */
  label: string;
  /** Called with the document's height when it scrolls, the only time that the height is known. */
  onContentHeight: (height: number) => void;
  onLinkPress: (url: string) => void;
};

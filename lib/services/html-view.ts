export type HtmlViewProps = {
  /** A complete HTML document. The view runs none of its scripts and follows none of its links. */
  html: string;
  height: number;
  /** Whether a drag scrolls the document instead of the screen around it. */
  isScrollable: boolean;
  /** Read by screen readers. */
  label: string;
  /** Called with the document's height when it scrolls, the only time that the height is known. */
  onContentHeight: (height: number) => void;
  onLoad: () => void;
  onLinkPress: (url: string) => void;
};

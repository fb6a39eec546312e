import { MarkdownIt } from 'react-native-markdown-display';

/**
 * Model output is untrusted, so only text formatting is enabled: images, links and HTML stay
 * plain text. The typographer is off because it rewrites `147.136(c)` as `147.136©`.
 */
export const markdownParser: { render: (text: string) => string } = MarkdownIt('zero', {
  typographer: false,
}).enable(['heading', 'list', 'emphasis', 'newline', 'escape', 'hr']);

/** Markup that is safe to embed. Only `html` and trusted renderers create it. */
export type Html = { readonly markup: string };

type Content = string | number | Html | readonly Content[] | null | undefined | false;

function toMarkup(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content === 'object') {
    return 'markup' in content ? content.markup : content.map(toMarkup).join('');
  }
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. */
export function html(parts: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: parts.map((part, index) => part + toMarkup(contents[index])).join('') };
}

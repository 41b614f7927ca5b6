/** Markup that is safe to insert as it is. */
export interface Html {
  markup: string;
}

type Content = string | number | Html | Content[];

const ENTITIES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;" };

function toMarkup(content: Content): string {
  if (Array.isArray(content)) return content.map(toMarkup).join("");
  if (typeof content === "object") return content.markup;
  return String(content).replace(/[&<>"]/g, (character) => ENTITIES[character]!);
}

/** A template tag that escapes every interpolated string, so that no caller can forget to. */
export function html(strings: TemplateStringsArray, ...contents: Content[]): Html {
  return { markup: String.raw({ raw: strings }, ...contents.map(toMarkup)) };
}

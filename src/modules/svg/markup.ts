/** Values are written as they are, so they must be the app's own: coordinates, colours and ids. */
type Attributes = Record<string, string | number | undefined>;

export function renderElement(name: string, attributes: Attributes, children: string[] = []): string {
  const attributeText = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ` ${key}="${typeof value === "number" ? Number(value.toFixed(2)) : value}"`)
    .join("");
  return `<${name}${attributeText}>${children.join("")}</${name}>`;
}

export function renderSvg(width: number, height: number, children: string[]): string {
  const viewBox = `0 0 ${width} ${height}`;
  return renderElement("svg", { xmlns: "http://www.w3.org/2000/svg", width, height, viewBox }, children);
}

/** Escapes with CDATA, which inline SVG in HTML also reads, because react-native-svg does not decode entities. */
export function renderText(text: string, attributes: Attributes): string {
  const content = /[<>&]/.test(text) ? `<![CDATA[${text.replaceAll("]]>", "]]]]><![CDATA[>")}]]>` : text;
  return renderElement("text", attributes, [content]);
}

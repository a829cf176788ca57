class Markup {
  constructor(readonly source: string) {}
}

type Part = string | Markup | Markup[] | null | false;

function write(part: Part | undefined): string {
  if (part instanceof Markup) return part.source;
  if (Array.isArray(part)) return part.map(write).join('');
  return (part || '').replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Escapes every string that is put in, so nothing that a user typed can become markup. */
export function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(template.map((source, index) => source + write(parts[index])).join(''));
}

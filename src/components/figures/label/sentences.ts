import type { Language, LocalizedText } from '../../../domain/language';
import type { question } from '../../../locales/en/question';

export type LabelContext = Readonly<{
  language: Language;
  texts: typeof question.figureLabel;
  colorTexts: typeof question.color;
  drawnTexts: typeof question.figureText;
}>;

/** The sentences of a label, in order. `false` is a sentence that does not apply to the figure. */
export type Sentences = readonly (string | false)[];

/**
 * Fills the `{{name}}` placeholders of a locale text. A label has up to 30 texts and is built on
 * every mount, where as many calls to i18next's `t` take over 2 ms without a JIT.
 */
export function fillTemplate(template: string, values: Readonly<Record<string, unknown>>): string {
  return template.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
}

/** Prefixes `description` with the drawn `label` of its swatch, curve or point, if there is one. */
export function prefixLabel(
  label: LocalizedText | undefined,
  description: string,
  { language, texts }: LabelContext,
): string {
  return label ? label[language] + texts.labelSeparator + description : description;
}

export function listMarks(marks: readonly string[], { texts }: LabelContext): string | false {
  return marks.length > 0 && fillTemplate(texts.marks, { marks: marks.join(texts.listSeparator) });
}

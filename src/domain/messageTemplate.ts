import { FIRST_NAME_PLACEHOLDER, PLACEHOLDER_PATTERN } from './limits.generated';

const PLACEHOLDER_REGEX = new RegExp(PLACEHOLDER_PATTERN, 'g');

export function personalizeText(template: string, firstName: string): string {
  // `replaceAll` would expand patterns such as "$&" in `firstName`.
  return template.split(FIRST_NAME_PLACEHOLDER).join(firstName);
}

export function findUnknownPlaceholder(template: string): string | undefined {
  return template.match(PLACEHOLDER_REGEX)?.find((text) => text !== FIRST_NAME_PLACEHOLDER);
}

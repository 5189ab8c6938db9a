import { t } from './i18n';

const SEPARATOR = t('common.separator');

/** Joins the non-empty parts with a Persian comma; a middle dot would read as the Persian zero. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(SEPARATOR);
}

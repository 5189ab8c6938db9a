import { t } from './i18n';

/** Joins the non-empty parts with a Persian comma; a middle dot would read as the Persian zero. */
export function joinLabels(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(t('common.separator'));
}

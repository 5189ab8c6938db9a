import type { ReactNode } from 'react';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useSetting } from '@/hooks/use-setting';
import { THEME_PREFERENCES } from '@/lib/settings/settings';
import { t } from '@/locales/i18n';

export function ThemePicker(): ReactNode {
  const [theme, setTheme] = useSetting('theme');
  return (
    <SegmentedControl
      options={THEME_PREFERENCES}
      selectedOption={theme}
      getLabel={(option) => t(`settings.themes.${option}`)}
      onSelect={setTheme}
    />
  );
}

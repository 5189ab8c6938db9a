import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { DisclosureIcon } from '@/components/book/DisclosureIcon';
import { AppText } from '@/components/ui/AppText';
import { Circle } from '@/components/ui/Circle';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useEntitlement } from '@/contexts/EntitlementContext';
import { isSectionAccessible } from '@/lib/access/access';
import { formatSectionDetail } from '@/lib/book/book-labels';
import type { Section } from '@/lib/book/book-package';
import { t } from '@/locales/i18n';
import { joinLabels } from '@/locales/labels';
import { formatNumber } from '@/locales/numbers';

export function SectionRow({ section }: { section: Section }): ReactNode {
  const navigation = useNavigation();
  const isLocked = !isSectionAccessible(section, useEntitlement());
  const isPreface = section.order === 0;
  const detail = formatSectionDetail(section);
  return (
    <ListRow
      title={section.title}
      detail={detail}
      label={joinLabels(section.title, detail, isLocked && t('common.locked'))}
      leading={
        <Circle size={36} color={isLocked ? 'surfaceMuted' : 'highlight'}>
          {isPreface ? (
            <Icon name="sparkles" size={17} color="accentText" />
          ) : (
            <AppText variant="bodyStrong" color={isLocked ? 'textMuted' : 'accentText'} isCompact>
              {formatNumber(section.order)}
            </AppText>
          )}
        </Circle>
      }
      trailing={<DisclosureIcon isLocked={isLocked} />}
      onPress={() => navigation.navigate('Section', { sectionId: section.id })}
    />
  );
}

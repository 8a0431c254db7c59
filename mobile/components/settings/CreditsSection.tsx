import { Linking } from 'react-native';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { Icon } from '@/components/text/Icon';
import { CITY_DATA } from '@/constants/credits';
import { t } from '@/locales';

export function CreditsSection() {
  return (
    <Section title={t('settings.credits')} note={t('settings.licence')}>
      <RowGroup>
        {(['dbIp', 'geoNames'] as const).map((source) => (
          <Row
            key={source}
            label={t(source === 'dbIp' ? 'scans.credit' : 'settings.geoNames')}
            trailing={<Icon name="open-in-new" size={18} color="muted" />}
            onPress={() => Linking.openURL(CITY_DATA[source])}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

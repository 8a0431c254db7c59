import { Link } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/text/Text';
import { CITY_DATA } from '@/constants/credits';
import { t } from '@/locales';

/** The city data's licence asks for this link wherever its cities are shown. */
export function CityCredit() {
  return (
    <Link href={CITY_DATA.dbIp} target="_blank" rel="noreferrer" style={styles.link}>
      <Text variant="label" color="muted">
        {t('notices.cityIsAGuess')}{' '}
        <Text variant="label" color="muted" style={styles.underlined}>
          {t('scans.credit')}
        </Text>
      </Text>
    </Link>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: 44, paddingHorizontal: 6, paddingBottom: 8 },
  underlined: { textDecorationLine: 'underline' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PillButton } from '@/components/buttons/PillButton';
import type { IconName } from '@/components/text/Icon';
import { IconDisc } from '@/components/text/IconDisc';
import { Text } from '@/components/text/Text';
import { SIZE } from '@/constants/theme';

interface EmptyStateProps {
  title: string;
  body?: string;
  icon?: IconName;
  /** A picture in place of the icon. */
  art?: ReactNode;
  action?: { label: string; onPress: () => void; icon?: IconName };
}

export function EmptyState({ title, body, icon, art, action }: EmptyStateProps) {
  return (
    <View style={styles.state}>
      {art ?? (icon && <IconDisc name={icon} size={72} />)}
      <Text variant="heading" level={2} centered style={styles.line}>
        {title}
      </Text>
      {body ? (
        <Text color="muted" centered style={styles.line}>
          {body}
        </Text>
      ) : null}
      {action && (
        <View style={styles.action}>
          <PillButton {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    padding: SIZE.padding,
    paddingBottom: 64,
  },
  line: { width: '100%', maxWidth: 340 },
  action: { minWidth: 200, maxWidth: '100%', marginTop: 10 },
});

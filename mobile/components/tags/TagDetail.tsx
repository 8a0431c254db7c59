import type { Contact, Tag } from '@qr-tag/core/model';
import { finderPage } from '@qr-tag/core/visibility';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';
import { RoundButton } from '@/components/buttons/RoundButton';
import { QrCard } from '@/components/cards/QrCard';
import { TagReturn } from '@/components/chat/TagReturn';
import { LabelRow } from '@/components/labels/LabelRow';
import { FinderPreview } from '@/components/later';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Row } from '@/components/rows/Row';
import { RowGroup } from '@/components/rows/RowGroup';
import { RecentScans } from '@/components/scans/RecentScans';
import { Icon } from '@/components/text/Icon';
import { t } from '@/locales';
import { DeleteTagRow } from './DeleteTagRow';
import { LockedNotice } from './LockedNotice';
import { ModeRow } from './ModeRow';

// In a browser, expo-linking would replace the app with the page; React Native's opens a tab.
const openPage = (url: string): void =>
  void (Platform.OS === 'web' ? Linking.openURL(url) : openURL(url));

export function TagDetail({ tag, contact }: { tag: Tag; contact: Contact }) {
  const { id, unreadChats: count } = tag;
  const edit = (
    <RoundButton
      icon="pencil"
      label={t('tags.detail.edit')}
      onPress={() => router.navigate(`/tags/${id}/edit`)}
    />
  );
  return (
    <Screen actions={!tag.locked && edit}>
      <TagReturn tag={tag} />
      <QrCard tag={tag} />
      {tag.locked && <LockedNotice tag={tag} />}
      <RowGroup>
        <ModeRow tag={tag} />
        <LabelRow tag={tag} />
        <Row
          icon="message-text"
          label={t('tags.detail.chats')}
          value={count > 0 ? t('tags.card.unread', { count }) : undefined}
          onPress={() => router.navigate(`/chats?tagId=${id}`)}
        />
        <Row
          icon="eye"
          label={t('tags.detail.openPage')}
          value={t('tags.detail.openPageNote')}
          trailing={<Icon name="open-in-new" size={18} />}
          onPress={() => openPage(tag.url)}
        />
      </RowGroup>
      <Section
        title={t('editor.preview.title')}
        note={tag.privateMode ? t('editor.switch.privateOn') : undefined}
      >
        <FinderPreview page={finderPage(tag, contact)} />
      </Section>
      <RecentScans tagId={id} />
      {tag.description ? (
        <RowGroup>
          <Row caption={t('tags.detail.description')} label={tag.description} />
        </RowGroup>
      ) : null}
      {tag.locked && <DeleteTagRow tag={tag} />}
    </Screen>
  );
}

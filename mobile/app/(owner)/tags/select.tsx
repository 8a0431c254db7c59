import { MODES } from '@qr-tag/core/model';
import { useLocalSearchParams } from 'expo-router';
import { TagSelection } from '@/components/later';
import { WithContact } from '@/components/tags/WithContact';

export default function TagSelectionScreen() {
  const { mode, search } = useLocalSearchParams();
  const filter = { mode: MODES.find((known) => known === mode), search: search?.toString() };
  return (
    <WithContact>{(contact) => <TagSelection filter={filter} contact={contact} />}</WithContact>
  );
}

import { TagEditor } from '@/components/later';
import { WithContact } from '@/components/tags/WithContact';

export default function NewTagScreen() {
  return <WithContact>{(contact) => <TagEditor tag={null} contact={contact} />}</WithContact>;
}

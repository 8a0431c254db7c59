import { TagEditor } from '@/components/forms/TagEditor';
import { WithContact } from '@/components/tags/WithContact';

export default function NewTagScreen() {
  return <WithContact>{(contact) => <TagEditor tag={null} contact={contact} />}</WithContact>;
}

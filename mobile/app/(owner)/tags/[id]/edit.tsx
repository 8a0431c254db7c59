import { TagEditor } from '@/components/later';
import { WithContact } from '@/components/tags/WithContact';
import { WithTag } from '@/components/tags/WithTag';

export default function EditTagScreen() {
  return (
    <WithContact>
      {(contact) => (
        <WithTag>{(tag) => <TagEditor key={tag.id} tag={tag} contact={contact} />}</WithTag>
      )}
    </WithContact>
  );
}

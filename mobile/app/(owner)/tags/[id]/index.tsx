import { TagDetail } from '@/components/tags/TagDetail';
import { WithContact } from '@/components/tags/WithContact';
import { WithTag } from '@/components/tags/WithTag';

export default function TagDetailScreen() {
  return (
    <WithContact>
      {(contact) => (
        <WithTag>{(tag) => <TagDetail key={tag.id} tag={tag} contact={contact} />}</WithTag>
      )}
    </WithContact>
  );
}

import BookOpen from 'lucide-react-native/icons/book-open';

import { MessageView } from '../../components/MessageView';

export function EmptyCatalogView() {
  return (
    <MessageView
      icon={BookOpen}
      title="No products yet"
      message="Your company's catalog appears here as soon as they publish it."
    />
  );
}

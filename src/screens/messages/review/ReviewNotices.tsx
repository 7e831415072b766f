import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { Banner } from '../../../components/Banner';
import { MAX_RECIPIENT_COUNT } from '../../../domain/limits.generated';
import { formatInteger } from '../../../domain/text';
import type { CheckedDraft } from '../../../sync/messageRequests';
import type { ReviewState } from './review.model';

/** What she must know or do before she sends. */
export function ReviewNotices({ draft, state }: { draft: CheckedDraft; state: ReviewState }) {
  return (
    <>
      {state === 'noRecipients' && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title="Nobody here can get this."
          message="Choose other customers, or another way to send."
        />
      )}
      {state === 'overQuota' && (
        <Banner
          icon={CircleAlert}
          tone="warning"
          title={`You can send ${formatInteger(draft.remainingQuota)} more today.`}
          message="Choose fewer customers, or send this tomorrow. Your draft is saved."
        />
      )}
      {state === 'senderIncomplete' && (
        <Banner
          icon={MapPin}
          tone="warning"
          title="One thing first."
          message="A group email has to show your mailing address, and needs your email for replies."
        />
      )}
      {draft.remainingCount > 0 && (
        <Banner
          icon={Layers}
          tone="info"
          title={`Up to ${MAX_RECIPIENT_COUNT} customers at a time.`}
          message={`You can send to the other ${formatInteger(draft.remainingCount)} right after this.`}
        />
      )}
      {draft.deliveryMethod === 'device' && (
        <Banner
          icon={Smartphone}
          tone="info"
          title="These go from your own number."
          message="Your messages app opens for one customer at a time. You can stop and continue later."
        />
      )}
    </>
  );
}

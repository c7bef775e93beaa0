import { faClockRotateLeft } from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';

import Notice from '../ui/Notice';

/** States the age of data that a reader could take for current. */
export default function StaleNotice({ title, message }) {
  return <Notice variant="warning" icon={faClockRotateLeft} title={title} message={message} />;
}

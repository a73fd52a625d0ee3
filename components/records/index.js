export { ENTITY_ICONS } from './icons';
export { MemberChecklist } from './MemberChecklist';
export { RecordCard } from './RecordCard';
export { RecordFields } from './RecordFields';
export { RecordHeading } from './RecordHeading';
export { HistoryLink, RecordLinks } from './RecordLinks';
export { RecordNotices } from './RecordNotices';
export { RecordTags, STATE_LOOKS, StateTag } from './RecordTags';
export { RecordTitle, useRecordTitle } from './RecordTitle';

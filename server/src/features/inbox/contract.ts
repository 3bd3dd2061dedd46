export interface InboxApi {}

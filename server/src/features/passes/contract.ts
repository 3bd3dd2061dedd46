export interface PassesApi {}

export interface TerminalPassesApi {}

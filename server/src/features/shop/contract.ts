export interface ShopApi {}

export interface TerminalShopApi {}

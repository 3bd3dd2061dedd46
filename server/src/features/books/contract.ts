export interface BooksApi {}

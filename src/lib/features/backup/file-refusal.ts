/** A file that cannot be read or written as a whole. `title` and `message` are shown to the user. */
export class FileRefusalError extends Error {
  readonly title: string;

  constructor(title: string, message: string) {
    super(message);
    this.title = title;
  }
}

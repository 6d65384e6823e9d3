import { format } from "node:util";

// Fails a test that logs a warning or an error. A test that expects one mocks the method itself.
let messages = [];

beforeEach(() => {
  messages = [];
  for (const method of ["warn", "error"]) {
    jest.spyOn(console, method).mockImplementation((...values) => messages.push(format(...values)));
  }
});

afterEach(() => {
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join("\n")}`);
});

import { addInfinitiveMarkers } from "./infinitive-markers";

test.each(["feed", "take part", "spring", "succeed"])('writes "to" before %s', (sense) => {
  expect(addInfinitiveMarkers(["to eat", sense])).toEqual(["to eat", `to ${sense}`]);
});

test.each(["to feed", "must", "(of a dog) bark", "disconnected"])("leaves %s alone", (sense) => {
  expect(addInfinitiveMarkers(["to eat", sense])).toEqual(["to eat", sense]);
});

test('leaves an entry alone when no sense has "to"', () => {
  expect(addInfinitiveMarkers(["pi"])).toEqual(["pi"]);
});

import { addInfinitiveMarkers } from "./infinitive-markers";

test.each(["feed", "take part", "spring", "succeed"])('writes "to" before %s', (sense) => {
  expect(addInfinitiveMarkers(["to eat", sense])).toEqual(["to eat", `to ${sense}`]);
});

test.each(["to feed", "must", "(of a dog) bark", "disconnected"])("does not change %s", (sense) => {
  expect(addInfinitiveMarkers(["to eat", sense])).toEqual(["to eat", sense]);
});

test('changes nothing when no sense has "to"', () => {
  expect(addInfinitiveMarkers(["pi"])).toEqual(["pi"]);
});

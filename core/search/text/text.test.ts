import { describe, expect, test } from "bun:test";
import { Shelf } from "../testing/shelf";

async function shelfOf(...titles: string[]): Promise<Shelf> {
  const shelf = await Shelf.open();
  await shelf.putFinds(titles.map((title) => ({ title })));
  return shelf;
}

test.each([
  ["check-in", "Late check-in", "Check the inn"],
  ["che-i", "Late check-in", "In check"],
  ["c++", "Learning C++", "Basic"],
  ["50%", "50% off", "150 off"],
  ["a_b", "File a_b", "axb"],
  ["AND", "Salt and pepper", "Salt or pepper"],
  ["NEAR(bed", "Near bed", "Bed near"],
  ["évora", "Évora", "Porto"],
  ["москва", "Москва", "Минск"],
  ["belem", "Belém", "Berlin"],
  ["belem", "Bele\u0301m", "Berlin"],
  ["bele\u0301m", "Belém", "Berlin"],
  ["lodz", "Łódź", "Lyon"],
  ["strasse", "Straße", "Strand"],
  ["istanbul", "İstanbul", "Izmir"],
  ["kirmizi", "Kırmızı", "Kars"],
  ["soren oeuvre aeble dakovo", "Søren, œuvre, æble, Đakovo", "Soren"],
  ["οδος", "ΟΔΌΣ", "ΟΔΗΓΟΣ"],
  ["sofa", "Ｓｏｆａ", "Lamp"],
  ["ホテル パン", "ﾎﾃﾙのﾊﾟﾝ", "ホテルのハン"],
  ["فندق", "فُنْدُق", "مطعم"],
  ["שלום", "שָׁלוֹם", "מלון"],
  ["किताब", "किताबें", "कताब"],
  ["東京", "東京駅の近くのホテル", "関東、京都"],
  ["ホテル", "東京駅の近くのホテル", "ホタテとルー"],
  ["駅", "東京駅の近くのホテル", "東京"],
  ["호텔", "서울호텔에서", "호수 모텔"],
  ["호텔", "서울호텔".normalize("NFD"), "호수 모텔"],
  ["โรงแรม", "จองโรงแรมใกล้ทะเล", "โรงเรียน"],
  ["iphone ケース", "新しいiPhone15ケース", "iPhone"],
  ["levi’s", "Levi's 501", "Levi jeans"],
  ["levi's 501", "Levi’s 501", "Levi’s 511"],
  ['"acme"', "Acme™ sofa", "Acmeware"],
  ['"tram 28"', "Tram 28 at dawn", "Tram 280"],
  ["“rainy day”", "A rainy day", "Day, rainy"],
  ['"tram 2', "Tram 28", "Tram 15"],
  ['27" 4k"', "4K monitor, 27 inch", "32 inch 4K"],
  ["sofa -bed", "Sofa for the bedroom", "Sofa bed"],
  ['-"sofa bed"', "Bed and sofa", "Sofa bed"],
])("%s finds “%s” and not “%s”", async (text, found, missed) => {
  const shelf = await shelfOf(found, missed);
  const { hits, correctedText } = await shelf.search({ text });
  expect(hits.map((hit) => hit.find.title)).toEqual([found]);
  expect(correctedText).toBeNull();
});

test.each(['"', "(", "*", "%", "_", "-", '""', " ", "❤️", "\0", "\uD800"])(
  "%j has no word, so it filters nothing",
  async (text) => {
    expect(await (await shelfOf("Sofa", "Lamp")).titles(text)).toEqual(["Lamp", "Sofa"]);
  },
);

test("different words may match different fields", async () => {
  const shelf = await Shelf.open();
  const url = "https://www.example.org/Bel%C3%A9m/100%";
  const fields = { title: "Rooftop bar", note: "from Ana", url, brand: "Acme", tags: ["gift"] };
  const { id: findId } = await shelf.put("finds", { ...fields, placeName: "Alfama" });
  await shelf.put("files", { findId, name: "menu.pdf" });
  await shelf.put("messages", { findId, text: "Lovely at sunset" });
  await shelf.put("messages", { findId: null, text: "Only chat" });

  expect(await shelf.titles("roof ana example")).toEqual(["Rooftop bar"]);
  expect(await shelf.titles("acme gift alfama menu sunset belem")).toEqual(["Rooftop bar"]);
  for (const text of ["https", "www", "chat", '"bar gift"', "gift-acme"]) {
    expect(await shelf.titles(text), text).toEqual([]);
  }
});

test("finds with every word in the title come first, then the newest", async () => {
  const shelf = await shelfOf("Green sofa");
  await shelf.putFinds([{ title: "Sofa", note: "green" }, { title: "Sofas in green" }]);
  expect(await shelf.titles("green sofa")).toEqual(["Sofas in green", "Green sofa", "Sofa"]);
});

describe("a typo", () => {
  const corrected = async (shelf: Shelf, text: string): Promise<string | null> =>
    (await shelf.search({ text })).correctedText;

  test("of every kind is mended at every place in the word", async () => {
    const shelf = await shelfOf("Market");
    const word = "market";
    for (let at = 0; at < word.length - 1; at++) {
      const [head, tail] = [word.slice(0, at), word.slice(at + 1)];
      const swapped = head + word.charAt(at + 1) + word.charAt(at) + tail.slice(1);
      for (const typo of [`${head}ж${tail}`, head + tail, `${head}x${word.slice(at)}`, swapped]) {
        expect(await corrected(shelf, typo), typo).toBe(word);
      }
    }
  });

  test("becomes the word in the most finds, then the first by code point", async () => {
    const shelf = await shelfOf("lamp lamp lamp", "ramp", "camp");
    expect(await corrected(shelf, "xamp")).toBe("camp");
    await shelf.put("finds", { title: "Wood", note: "ramp" });
    expect(await corrected(shelf, "xamp")).toBe("ramp");
  });

  test("is replaced in place, and the hits are those of the new text", async () => {
    const shelf = await shelfOf("Green sofa", "Green sofa bed");
    expect(await corrected(shelf, "Green  SOAF -bed")).toBe("Green  sofa -bed");
    expect(await shelf.titles("Green  SOAF -bed")).toEqual(["Green sofa"]);
  });

  test("stays when short, quoted, two edits away, or a word that other filters hide", async () => {
    const shelf = await shelfOf("Sofa bed", "Soda");
    for (const text of ["bex", '"sofx"', "sxfx", "soda bed"]) {
      expect(await corrected(shelf, text), text).toBeNull();
    }
  });

  test("is never mended to a word that is gone", async () => {
    const shelf = await Shelf.open();
    const find = await shelf.put("finds", { title: "Sofa" });
    await shelf.put("messages", { findId: find.id, text: "Lamp" });
    await shelf.remove("finds", find);
    expect(await corrected(shelf, "sofx lamx")).toBeNull();
  });
});

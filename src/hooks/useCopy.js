import { useMemo } from "react";
import { useStore } from "zustand";
import { useKitchen } from "../context/ServicesContext.js";
import { withWaitingWrites } from "../data/outbox/kinds.js";
import { openBook } from "../domain/book.js";
import { useWords } from "./useWords.js";

// One book serves every screen, until the recipes or the language change.
const books = new WeakMap();

function bookOf(recipes, language) {
  if (books.get(recipes)?.language !== language) {
    books.set(recipes, { language, book: openBook(recipes, language) });
  }
  return books.get(recipes).book;
}

export const useCopy = (selector) => useStore(useKitchen().localCopy.store, selector);

const useItems = (name) => useCopy((copy) => copy.lists[name].items);

export const useBook = () => bookOf(useItems("recipes"), useWords().language);

/** The location's people, by id. */
export const useStaff = () => useItems("staff");

/** False until a list's first pull, when "empty" would be a lie. */
export const useHasArrived = (name) =>
  useCopy(({ lists }) => lists[name].cursor !== null || lists[name].items.size > 0);

/** A list's items with this device's waiting writes laid over them. */
export function useList(name) {
  const items = useItems(name);
  const locationId = useCopy((copy) => copy.locationId);
  const entries = useStore(useKitchen().outbox.store, (outbox) => outbox.entries);
  return useMemo(
    () => withWaitingWrites(name, items, entries, locationId),
    [name, items, entries, locationId],
  );
}

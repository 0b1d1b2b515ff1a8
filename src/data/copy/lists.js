/** The lists of a location's copy: where each comes from, and how many buckets store it. */
export const LISTS = {
  recipes: { path: "/recipes", buckets: 64 },
  staff: { path: "/staff", buckets: 1 },
  prep: { path: "/prep-items", buckets: 8 },
  batches: { path: "/batches", buckets: 4 },
  notices: { path: "/notices", buckets: 1 },
  updates: { path: "/updates/unacknowledged", buckets: 1, comesWhole: true },
};

export const LIST_NAMES = Object.keys(LISTS);

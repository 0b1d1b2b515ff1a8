/** The server's routes. `session` gives the current token, and hears when one has ended. */
export function createApi(http, session) {
  async function call(method, path, { token = session.token(), ...options } = {}) {
    try {
      return await http.request({ method, path, token, ...options });
    } catch (error) {
      if (token && error.code === "signed_out") await session.onEnded(token);
      throw error;
    }
  }
  const get = (path, params, token) => call("GET", path, { params, token });
  const post = (path, body, token) => call("POST", path, { body: body ?? {}, token });
  const put = (path, body) => call("PUT", path, { body });
  const postAndWait = (path, options) => call("POST", path, { ...options, patient: true });

  return {
    signIn: (credentials) => post("/auth/login", credentials, null),
    redeemCode: (credentials) => post("/auth/redeem", credentials, null),
    signOut: (token) => post("/auth/logout", {}, token),
    account: (token) => get("/auth/me", {}, token),
    changePassword: (passwords) => post("/auth/password", passwords),
    saveLanguage: (language) => put("/auth/language", { language }),
    nameDevice: (name) => put("/devices/this", { name }),

    // Sync and the outbox name their own paths, and act for whoever has access.
    pull: get,
    push: post,

    catalog: () => get("/catalog"),
    recipe: (id) => get(`/recipes/${encodeURIComponent(id)}`),
    saveRecipe: (id, recipe) => put(`/recipes/${id}`, recipe),
    recipeVersions: ({ id, before }) =>
      get(`/recipes/${encodeURIComponent(id)}/versions`, { before }),
    restoreRecipe: (id, request) => post(`/recipes/${id}/restore`, request),
    updateReport: (page) => get("/updates", page),
    sendNotice: (notice) => post("/notices", notice),

    prepDay: (day) => get("/prep-days", day),
    fillPrepDay: (request) => post("/prep-days", request),
    savePrepItem: (id, item) => put(`/prep-items/${id}`, item),
    removePrepItem: (id) => call("DELETE", `/prep-items/${id}`),
    prepTemplates: (locationId) => get("/prep-templates", { locationId }),
    savePrepTemplate: (id, template) => put(`/prep-templates/${id}`, template),
    removePrepTemplate: (id) => call("DELETE", `/prep-templates/${id}`),
    printLog: (filter) => get("/printlog", filter),
    discards: (filter) => get("/discards", filter),

    users: () => get("/users"),
    saveUser: (id, user) => put(`/users/${id}`, user),
    resetPassword: (id) => post(`/users/${id}/code`),
    saveLocation: (id, location) => put(`/locations/${id}`, location),
    devices: () => get("/devices"),
    signOutDevice: (id) => post(`/devices/${encodeURIComponent(id)}/sign-out`),

    imports: () => get("/imports"),
    startImport: (files, options) => postAndWait("/imports", { files, ...options }),
    answerImport: (id, answers) => postAndWait(`/imports/${id}/answers`, { body: { answers } }),
    commitImport: (id, body) => postAndWait(`/imports/${id}/commit`, { body }),
    undoImport: (id, body) => postAndWait(`/imports/${id}/undo`, { body }),

    upload: (kind, file, options) =>
      postAndWait("/files", { params: { kind }, files: [file], ...options }),
    videoUrl: async (fileId) => http.urlOf((await post(`/files/${fileId}/link`)).path),

    /** The token goes only to addresses built here, from a path on our own server. */
    downloadSource: (path, params) => ({
      url: http.urlOf(path, params),
      headers: { Authorization: `Bearer ${session.token()}` },
    }),
  };
}

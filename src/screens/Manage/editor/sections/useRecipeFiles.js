import { useWatch } from "react-hook-form";
import { LIMITS } from "../../../../constants/limits.js";
import { useKitchen, useServices } from "../../../../context/ServicesContext.js";
import { ApiError } from "../../../../data/services.js";
import { assertFits, MAX_BYTES, useUpload } from "../../forms/useUpload.js";

/** The draft's photos, videos and PDF. Files upload at once, and reach cooks when it is saved. */
export function useRecipeFiles(form) {
  const { api } = useKitchen();
  const { pickers } = useServices();
  const [media, pdfFileId] = useWatch({ control: form.control, name: ["media", "pdfFileId"] });

  const mediaUpload = useUpload(async (options, choice) => {
    for (const file of await pickers.pickMedia({ ...choice, multiple: true })) {
      if (form.getValues("media").length >= LIMITS.mediaPerRecipe) {
        throw new ApiError({ code: "too_many_files", limit: LIMITS.mediaPerRecipe }, 413);
      }
      assertFits(file, MAX_BYTES[file.kind]);
      const { id, kind } = await api.upload(file.kind, file, options);
      form.setValue("media", [...form.getValues("media"), { kind, fileId: id }]);
    }
  });

  const pdfUpload = useUpload(async (options) => {
    const [file] = await pickers.pickDocuments({ types: ["application/pdf"], multiple: false });
    if (!file) return;
    assertFits(file, MAX_BYTES.pdf);
    form.setValue("pdfFileId", (await api.upload("pdf", file, options)).id);
  });

  return {
    media,
    pdfFileId,
    isPdfNew: pdfFileId !== form.formState.defaultValues.pdfFileId,
    mediaUpload,
    pdfUpload,
    isUploading: mediaUpload.progress !== null || pdfUpload.progress !== null,
    removeMedia: ({ fileId }) =>
      form.setValue(
        "media",
        form.getValues("media").filter((entry) => entry.fileId !== fileId),
      ),
    removePdf: () => form.setValue("pdfFileId", null),
  };
}

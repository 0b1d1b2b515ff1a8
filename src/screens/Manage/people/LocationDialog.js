import { useWatch } from "react-hook-form";
import Button from "../../../components/controls/Button.js";
import Card from "../../../components/layout/Card.js";
import Stack from "../../../components/layout/Stack.js";
import LocationLogo from "../../../components/LocationLogo.js";
import FormDialog from "../../../components/overlays/FormDialog.js";
import Text from "../../../components/Text.js";
import { LOCATION_COLORS } from "../../../constants/colors.js";
import { useKitchen, useServices } from "../../../context/ServicesContext.js";
import { locationSchema } from "../../../domain/schemas/people.js";
import { headerColorsOn } from "../../../hooks/useHeaderColors.js";
import { useRefresh } from "../../../hooks/useServerData.js";
import { useWords } from "../../../hooks/useWords.js";
import FormControl from "../forms/FormControl.js";
import FormText from "../forms/FormText.js";
import UploadStatus from "../forms/UploadStatus.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";
import { useStableId } from "../forms/useStableId.js";
import { assertFits, MAX_BYTES, useUpload } from "../forms/useUpload.js";
import ColorField from "./ColorField.js";

export default function LocationDialog({ location, onClose }) {
  const { t } = useWords();
  const { api } = useKitchen();
  const { pickers } = useServices();
  const refresh = useRefresh();
  const id = useStableId(location?.id);
  const { form, control, task } = useSchemaForm({
    defaultValues: {
      name: "",
      color: LOCATION_COLORS[1],
      ...location,
      logoUrl: location?.logoUrl ?? "",
    },
    check: (values) =>
      locationSchema.safeParse({ ...values, logoUrl: values.logoUrl.trim() || null }),
    async save(data) {
      await api.saveLocation(id, data);
      await refresh();
      onClose();
    },
  });
  const draft = useWatch({ control });
  const color = locationSchema.shape.color.safeParse(draft.color).data ?? LOCATION_COLORS[0];
  const setLogo = (url) =>
    form.setValue("logoUrl", url, { shouldDirty: true, shouldValidate: true });

  const upload = useUpload(async (options) => {
    const [file] = await pickers.pickMedia({
      source: "library",
      kinds: ["photo"],
      multiple: false,
      keepsTransparency: true,
    });
    if (!file) return;
    assertFits(file, MAX_BYTES.photo);
    setLogo(`/files/${(await api.upload("logo", file, options)).id}`);
  });

  return (
    <FormDialog
      title={t(location ? "locations.edit" : "locations.add")}
      task={task}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <Card row style={{ backgroundColor: color }}>
        <LocationLogo location={{ ...draft, color }} size={64} />
        <Stack grow>
          <Text size="title" color={headerColorsOn(color).text}>
            {draft.name}
          </Text>
        </Stack>
      </Card>
      <FormText control={control} name="name" label={t("fields.name")} autoCapitalize="words" />
      {!draft.logoUrl.startsWith("/files/") && (
        <FormText
          control={control}
          name="logoUrl"
          label={t("locations.logoLink")}
          placeholder="https://"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Stack wrap>
        <Button
          grow
          kind="tonal"
          icon="upload"
          title={t("locations.uploadLogo")}
          onPress={upload.run}
        />
        {draft.logoUrl !== "" && (
          <Button
            grow
            kind="outlined"
            title={t("locations.removeLogo")}
            onPress={() => setLogo("")}
          />
        )}
      </Stack>
      <UploadStatus upload={upload} />
      <FormControl as={ColorField} control={control} name="color" shown={color} />
    </FormDialog>
  );
}

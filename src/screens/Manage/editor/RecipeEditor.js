import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import Button from "../../../components/controls/Button.js";
import Footer from "../../../components/layout/Footer.js";
import HeaderButton from "../../../components/layout/HeaderButton.js";
import Page from "../../../components/layout/Page.js";
import Screen from "../../../components/layout/Screen.js";
import ErrorNote from "../../../components/status/ErrorNote.js";
import Note from "../../../components/status/Note.js";
import { useIsOffline } from "../../../hooks/useIsOffline.js";
import { useWords } from "../../../hooks/useWords.js";
import { useSchemaForm } from "../forms/useSchemaForm.js";
import { checkValues } from "./recipeForm.js";
import AllergenSection from "./sections/AllergenSection.js";
import BasicsSection from "./sections/BasicsSection.js";
import FilesSection from "./sections/FilesSection.js";
import IngredientsSection from "./sections/IngredientsSection.js";
import KeepingSection from "./sections/KeepingSection.js";
import LinksSection from "./sections/LinksSection.js";
import ProcedureSection from "./sections/ProcedureSection.js";
import { useRecipeFiles } from "./sections/useRecipeFiles.js";
import { useLeaveGuard } from "./useLeaveGuard.js";
import { useRecipeSaving } from "./useRecipeSaving.js";

export default function RecipeEditor({ title, draft, catalog, keepDraft }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const [base, setBase] = useState(draft.base);
  const saveContent = useRecipeSaving(base, catalog);
  const needsShelfLife = base.version === 0 || base.shelfLifeDays !== null;

  const { form, task } = useSchemaForm({
    defaultValues: draft.values,
    check: (values) => checkValues(values, { needsShelfLife }),
    async save(content) {
      const { isSaved, rebased } = await saveContent(content, form);
      if (isSaved) leave();
      if (rebased) {
        setBase(rebased.base);
        form.reset(rebased.values);
      }
    },
  });
  const files = useRecipeFiles(form);
  const leave = useLeaveGuard({ form, base, keepDraft, isUploading: files.isUploading });

  const actions = base.version > 0 && (
    <>
      <HeaderButton
        icon="history"
        label={t("history.title")}
        onPress={() => navigation.navigate("RecipeHistory", { id: base.id })}
      />
      <HeaderButton
        icon="content-copy"
        label={t("editor.duplicate")}
        onPress={() => navigation.replace("RecipeEditor", { id: "new", copyOf: base.id })}
      />
    </>
  );

  return (
    <Screen title={title} actions={actions}>
      <Page narrow>
        {draft.wasLeft && <Note kind="info" icon="restore" text={t("editor.draftKept")} />}
        <BasicsSection form={form} catalog={catalog} />
        <IngredientsSection form={form} catalog={catalog} recipeId={base.id} />
        <LinksSection form={form} catalog={catalog} recipeId={base.id} />
        <AllergenSection form={form} catalog={catalog} />
        <ProcedureSection form={form} base={base} />
        <KeepingSection form={form} base={base} />
        <FilesSection files={files} />
      </Page>
      <Footer>
        {isOffline && !task.error && <Note kind="neutral" text={t("editor.needsConnection")} />}
        {Object.keys(form.formState.errors).length > 0 && (
          <Note kind="danger" text={t("form.fixMarked")} />
        )}
        <ErrorNote error={task.error} />
        <Button
          grow
          title={t(files.isUploading ? "editor.uploading" : "common.save")}
          disabled={files.isUploading}
          busy={task.isBusy}
          onPress={task.run}
        />
      </Footer>
    </Screen>
  );
}

import { useForm } from "react-hook-form";
import { useTask } from "../../../hooks/useTask.js";
import { useWords } from "../../../hooks/useWords.js";

function messageOf({ code, origin, maximum, params }, t) {
  if (params?.reason) return t(`formReasons.${params.reason}`);
  if (code === "too_big")
    return t(origin === "string" ? "form.tooLong" : "form.tooMany", { max: maximum });
  if (code === "too_small" && origin === "array") return t("formReasons.chooseOne");
  return t(["too_small", "invalid_type"].includes(code) ? "form.required" : "form.invalid");
}

function nest(errors, [key, ...rest], error) {
  errors[key] = rest.length > 0 ? nest(errors[key] ?? {}, rest, error) : (errors[key] ?? error);
  return errors;
}

/**
 * A react-hook-form checked by the schema that the server uses, with its errors in words.
 * `check(values)` gives a zod result. `task` checks, then hands the clean data to `save`.
 */
export function useSchemaForm({ defaultValues, check, save }) {
  const words = useWords();
  const form = useForm({
    defaultValues,
    resolver(values) {
      const { data = {}, error } = check(values);
      const errors = {};
      for (const issue of error?.issues ?? []) {
        nest(errors, issue.path, { type: issue.code, message: messageOf(issue, words.t) });
      }
      return { values: data, errors };
    },
  });

  async function saveOrMark(data) {
    try {
      await save(data);
    } catch (error) {
      const [field] = Object.keys(error.fields ?? {});
      if (typeof defaultValues[field] !== "string" || error.recipes) throw error;
      form.setError(field, { message: words.error(error) }, { shouldFocus: true });
    }
  }

  const task = useTask(() => form.handleSubmit(saveOrMark)());
  return { form, control: form.control, task };
}

import { createObservable } from "@/utils/observable";

export type PromptChoice = { label: string; imageUri?: string };
export type PromptInput = {
  type: "date" | "time";
  initialValue: string;
  min?: string;
};

export type SystemPrompt = {
  title: string;
  input?: PromptInput;
  choices?: PromptChoice[];
  /** Receives the input's value or a choice's label, and null for Cancel. */
  submitAnswer(answer: string | null): void;
};

/** The picker or permission request that the stand-in phone is showing. */
export const currentPrompt = createObservable<SystemPrompt | null>(null);

function showPrompt(
  prompt: Omit<SystemPrompt, "submitAnswer">
): Promise<string | null> {
  return new Promise((resolve) =>
    currentPrompt.setState({
      ...prompt,
      submitAnswer(answer) {
        currentPrompt.setState(null);
        resolve(answer);
      },
    })
  );
}

export function promptForInput(
  title: string,
  input: PromptInput
): Promise<string | null> {
  return showPrompt({ title, input });
}

export async function promptForChoice<Choice extends PromptChoice>(
  title: string,
  choices: Choice[]
): Promise<Choice | null> {
  const answer = await showPrompt({ title, choices });
  return choices.find(({ label }) => label === answer) ?? null;
}

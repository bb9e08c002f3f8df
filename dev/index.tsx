import { registerRootComponent } from "expo";
import { createBrowserPhone } from "./phone/browser-phone";
import { Preview } from "./Preview";
import { loadSampleData } from "./sample-data/load-sample-data";

async function startPreview() {
  const url = new URL(location.href);
  if (url.searchParams.has("sampleData")) {
    await loadSampleData();
    // Without the parameter, a reload keeps what the user has changed since.
    url.searchParams.delete("sampleData");
    history.replaceState(null, "", url);
  }

  const phone = createBrowserPhone();
  registerRootComponent(() => <Preview phone={phone} />);
}

startPreview();

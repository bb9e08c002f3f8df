import { registerRootComponent } from "expo";
import { createBrowserPhone } from "./phone/browser-phone";
import { Preview } from "./Preview";
import { loadSampleData } from "./sample-data/load-sample-data";

async function startPreview() {
  if (new URLSearchParams(location.search).has("sampleData")) {
    await loadSampleData();
    // Without the parameter, a reload keeps what the user has changed since.
    history.replaceState(null, "", location.pathname);
  }

  const phone = createBrowserPhone();
  registerRootComponent(() => <Preview phone={phone} />);
}

startPreview();

<!doctype html>
<meta charset="utf-8" />
<title>Trajín</title>
<script>
  // The OIDC redirect target. It hands the response to the preview's window; see browserAuthorization.ts.
  new BroadcastChannel('authorization').postMessage(location.search);
  window.close();
</script>

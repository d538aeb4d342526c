<resources>
    <string name="app_name">Porchlight</string>
    <string name="blob_provider_authority" translatable="false">app.porchlight.blobs</string>
</resources>

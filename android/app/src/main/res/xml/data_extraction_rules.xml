<!-- Android 12 and later. An include rule excludes every other file, such as event data and pairings. -->
<data-extraction-rules>
    <cloud-backup>
        <include domain="file" path="async-storage/databases/keychime/keychime.sqlite" />
        <include domain="file" path="async-storage/databases/keychime/keychime.sqlite-wal" />
    </cloud-backup>
    <device-transfer>
        <include domain="file" path="async-storage/databases/keychime/keychime.sqlite" />
        <include domain="file" path="async-storage/databases/keychime/keychime.sqlite-wal" />
    </device-transfer>
</data-extraction-rules>

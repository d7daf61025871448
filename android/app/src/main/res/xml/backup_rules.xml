<!-- Android 10 and 11. An include rule excludes every other file, such as event data and pairings. -->
<full-backup-content>
    <include domain="file" path="async-storage/databases/keychime/keychime.sqlite" />
    <include domain="file" path="async-storage/databases/keychime/keychime.sqlite-wal" />
</full-backup-content>

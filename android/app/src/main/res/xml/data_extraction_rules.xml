<!-- From Android 12, allowBackup no longer stops a copy to a new phone. -->
<data-extraction-rules>
    <device-transfer>
        <exclude domain="sharedpref" path="." />
        <exclude domain="file" path="." />
    </device-transfer>
</data-extraction-rules>

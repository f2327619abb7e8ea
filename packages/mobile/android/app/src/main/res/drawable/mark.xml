<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="264"
    android:viewportHeight="264">
    <group android:translateX="75" android:translateY="80">
        <path android:fillColor="#FFFFFF" android:pathData="M40 1h34q2.2 0 3 2l1.6 4.2q.9 2.8-2 2.8H37.4q-2.9 0-2-2.8L37 3q.8-2 3-2zM34.8 15h44.4q2.2 0 3 2l2.7 7.2q.9 2.8-2 2.8H31.1q-2.9 0-2-2.8l2.7-7.2q.8-2 3-2zM28.1 33h57.8q2.2 0 3 2l3.8 10.2q.9 2.8-2 2.8H23.3q-2.9 0-2-2.8L25.1 35q.8-2 3-2zM20 55h74q2.2 0 3 2l4.9 13.2q.9 2.8-2 2.8H14.1q-2.9 0-2-2.8L17 57q.8-2 3-2zM10.4 81h93.2q2.2 0 3 2l6 16.2q.9 2.8-2 2.8H3.4q-2.9 0-2-2.8l6-16.2q.8-2 3-2z" />
    </group>
</vector>

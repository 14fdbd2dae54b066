# As with Steam installed: logind gives the device to the active seat's user and to no other user.
KERNEL=="uinput", SUBSYSTEM=="misc", TAG+="uaccess", OPTIONS+="static_node=uinput"
